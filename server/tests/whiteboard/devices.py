"""Clients that follow the app's side of the protocol."""

from tests.support.client import create_client
from tests.support.factories import create_session_token
from tests.support.whiteboard import build_addition


def list_added_strokes(operations):
    return [stroke for operation in operations for stroke in operation["strokes"]]


class Device:
    def __init__(self, connect_socket, membership, session):
        self.connect_socket = connect_socket
        self.token = create_session_token(membership.user)
        self.client = create_client(token=self.token)
        self.session_id = str(session.id)
        self.path = f"/whiteboard-sessions/{session.id}"

    def connect(self, **options):
        self.socket = self.connect_socket(self.token, **options)
        self.join()

    def load_whiteboard(self):
        return self.client.get(f"{self.path}/content").json


class WriterDevice(Device):
    """Keeps its operations, and at each join sends those that the server lacks."""

    def __init__(self, connect_socket, session):
        super().__init__(connect_socket, session.teacher, session)
        self.writer_id = str(session.writer_id)
        self.operations = []

    @property
    def strokes(self):
        return list_added_strokes(self.operations)

    def request_join(self):
        request = {"sessionId": self.session_id, "sequence": 0, "writerId": self.writer_id}
        return self.socket.request("session:join", request)

    def join(self):
        for operation in self.operations[self.request_join()["sequence"] :]:
            assert self.send_operation(operation) == {}

    def send_operation(self, operation):
        return self.socket.request(operation["type"], operation)

    def draw_unsent_stroke(self):
        self.operations.append(build_addition(len(self.operations) + 1))

    def draw_stroke(self):
        self.draw_unsent_stroke()
        return self.send_operation(self.operations[-1])


class StudentDevice(Device):
    """Tracks the first page: the saved strokes, then the replayed ones, then the live ones."""

    def join(self):
        whiteboard = self.load_whiteboard()
        request = {"sessionId": self.session_id, "sequence": whiteboard["sequence"]}
        operations = self.socket.request("session:join", request)["operations"]
        self.strokes = whiteboard["pages"][0]["strokes"] + list_added_strokes(operations)

    def receive_stroke(self):
        self.strokes += self.socket.wait_for_event("stroke:add")["strokes"]
