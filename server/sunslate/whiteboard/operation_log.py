"""The operations of a live session that may not be in PostgreSQL yet."""

from typing import cast
from uuid import UUID

from pydantic import ConfigDict, TypeAdapter

from sunslate.errors import ConflictError, TooLargeError
from sunslate.extensions import get_redis
from sunslate.whiteboard.protocol import Operation
from sunslate.whiteboard.redis_keys import KEY_LIFETIME_SECONDS, build_session_key

MAX_SESSION_BYTES = 20 * 1024 * 1024

# Scripts, so that the checks and the writes are atomic and take one round trip.
OPEN_SCRIPT = """
local state_key = KEYS[1]
local saved_sequence, writer_id, lifetime_seconds = tonumber(ARGV[1]), ARGV[2], ARGV[3]

local is_stale = tonumber(redis.call('HGET', state_key, 'sequence') or -1) < saved_sequence
if is_stale then redis.call('HSET', state_key, 'sequence', saved_sequence) end
if writer_id ~= '' then redis.call('HSET', state_key, 'writer_id', writer_id) end
redis.call('EXPIRE', state_key, lifetime_seconds)
return is_stale
"""
APPEND_SCRIPT = """
local state_key, operations_key = KEYS[1], KEYS[2]
local writer_id, sequence, operation = ARGV[1], tonumber(ARGV[2]), ARGV[3]
local max_bytes, lifetime_seconds = tonumber(ARGV[4]), ARGV[5]

if redis.call('HGET', state_key, 'writer_id') ~= writer_id then return 'closed' end
local last_sequence = tonumber(redis.call('HGET', state_key, 'sequence'))
if sequence <= last_sequence then return 'repeated' end
if sequence > last_sequence + 1 then return 'gap' end
if redis.call('HINCRBY', state_key, 'bytes', #operation) > max_bytes then return 'full' end

redis.call('HSET', state_key, 'sequence', sequence)
redis.call('ZADD', operations_key, sequence, operation)
redis.call('EXPIRE', operations_key, lifetime_seconds)
return 'appended'
"""

operation_adapter: TypeAdapter[Operation] = TypeAdapter(
    Operation, config=ConfigDict(hide_input_in_errors=True)
)


class OperationLog:
    """A Redis hash with the last sequence number and the writer, and a sorted set of operations."""

    def __init__(self, session_id: UUID) -> None:
        self.redis = get_redis()
        self.state_key = build_session_key(session_id, "state")
        self.operations_key = build_session_key(session_id, "operations")

    def open(self, saved_sequence: int, writer_id: UUID | None) -> bool:
        """Admit `writer_id`. Return whether the log had to start again at `saved_sequence`.

        It does if it is missing, or if Redis restarted from a snapshot older than the last save.
        """
        is_stale = self.redis.register_script(OPEN_SCRIPT)(
            keys=[self.state_key], args=[saved_sequence, str(writer_id or ""), KEY_LIFETIME_SECONDS]
        )
        return bool(is_stale)

    def close(self) -> None:
        """Refuse operations until a writer opens the log again."""
        self.redis.hdel(self.state_key, "writer_id")

    def append(self, writer_id: UUID, operation: Operation) -> bool:
        """Return False if the log already has `operation.sequence`."""
        outcome = self.redis.register_script(APPEND_SCRIPT)(
            keys=[self.state_key, self.operations_key],
            args=[
                str(writer_id),
                operation.sequence,
                operation.model_dump_json(),
                MAX_SESSION_BYTES,
                KEY_LIFETIME_SECONDS,
            ],
        )
        if outcome == b"closed":
            raise ConflictError("join_required", "The operation log is not open for this writer")
        if outcome == b"gap":
            raise ConflictError("sequence_gap", f"sequence {operation.sequence} skips a number")
        if outcome == b"full":
            raise TooLargeError("session_full", f"The operations exceed {MAX_SESSION_BYTES} bytes")
        return bool(outcome == b"appended")

    def get_last_sequence(self) -> int:
        sequence = self.redis.hget(self.state_key, "sequence")
        if sequence is None:
            raise ConflictError("join_required", "The operation log does not exist")
        return int(sequence)

    def list_operations_after(self, sequence: int) -> list[Operation]:
        entries = self.redis.zrangebyscore(self.operations_key, sequence + 1, "+inf")
        return [operation_adapter.validate_json(entry) for entry in cast(list[bytes], entries)]

    def delete_operations_through(self, sequence: int) -> None:
        self.redis.zremrangebyscore(self.operations_key, "-inf", sequence)

    def delete(self) -> None:
        self.redis.delete(self.state_key, self.operations_key)
