from sunslate.analytics.tasks import scan_source_changes


def request_report(client, path, **query):
    """Run the scheduler's scan, then request the report at `path`."""
    scan_source_changes()
    return client.get(f"/analytics/{path}", query_string=query)


def read_report(client, path, **query):
    response = request_report(client, path, **query)
    assert response.status_code == 200, response.json
    return response.json
