"""Runs the production realtime process on loopback, and connects Socket.IO clients to it."""

import json
import os
import signal
import socket
import subprocess
import sys
from queue import Queue

import pytest
import socketio

EVENT_TIMEOUT_SECONDS = 60


class RealtimeProcess:
    """The test owns the listening socket, so a client's connection waits for the process."""

    def __init__(self):
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.url = f"http://127.0.0.1:{self.listener.getsockname()[1]}"
        self.start()

    def start(self):
        descriptor = self.listener.fileno()
        options = ["--worker-class=gevent", "--no-control-socket", f"--bind=fd://{descriptor}"]
        self.process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "sunslate.processes.realtime:app"],
            pass_fds=[descriptor],
            start_new_session=True,
        )

    def kill(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def close(self):
        self.kill()
        self.listener.close()


class StandardJsonPacket(socketio.packet.Packet):
    """Encodes any value, as the app does. The server sets its own codec on the base class."""

    json = json


class SocketClient(socketio.Client):
    def __init__(self):
        super().__init__(
            reconnection=False,
            serializer=StandardJsonPacket,
            request_timeout=EVENT_TIMEOUT_SECONDS,
            websocket_extra_options={"origin": os.environ["PUBLIC_URL"]},
        )
        self.payloads_by_event = {}
        self.on("*", self.record_event)
        self.on("disconnect", lambda reason: self.record_event("disconnect", reason))

    def request(self, event, payload):
        """Send `event` and return its acknowledgement."""
        return self.call(event, payload, timeout=EVENT_TIMEOUT_SECONDS)

    def record_event(self, event, payload=None):
        self.payloads_by_event.setdefault(event, Queue()).put(payload)

    def wait_for_event(self, event):
        return self.payloads_by_event.setdefault(event, Queue()).get(timeout=EVENT_TIMEOUT_SECONDS)


@pytest.fixture(scope="session")
def realtime_process(app):
    process = RealtimeProcess()
    yield process
    process.close()


@pytest.fixture(scope="session")
def second_realtime_process(app):
    process = RealtimeProcess()
    yield process
    process.close()


@pytest.fixture
def connect_socket(realtime_process, database):
    clients = []

    def connect(token, url=realtime_process.url):
        client = SocketClient()
        clients.append(client)
        client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )
        return client

    yield connect
    for client in clients:
        client.disconnect()
