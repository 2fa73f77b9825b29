from sunslate.transactions import commit_transaction, finish_request_transaction, run_after_commit


def test_callback_runs_at_commit_and_not_before(database):
    calls = []
    run_after_commit(lambda: calls.append("callback"))
    calls.append("commit")

    commit_transaction()

    assert calls == ["commit", "callback"]


def test_callback_does_not_run_after_an_error_response(app, database):
    calls = []
    run_after_commit(lambda: calls.append("callback"))

    finish_request_transaction(app.response_class(status=409))

    assert calls == []


def test_failing_callback_does_not_stop_later_callbacks(database):
    calls = []
    run_after_commit(lambda: 1 / 0)
    run_after_commit(lambda: calls.append("callback"))

    commit_transaction()

    assert calls == ["callback"]
