"""One JSON object per log line, without codes, tokens, numbers, hashes or client addresses.

Exception messages and the log arguments of libraries are omitted, because they quote their input:
a PostgreSQL error repeats the conflicting row, and uvicorn names each client.
"""

import json
import logging
import logging.config
import re
import traceback
from datetime import UTC, datetime

import psycopg

# For values that a library has formatted into its message.
SENSITIVE_VALUE = re.compile(
    r"""
    (?=[\w+/=-]*\d)[\w+/=-]{20,}          # token or hash
    | \d{1,3}(\.\d{1,3}){3}               # IPv4 address
    | ([0-9a-f]{0,4}:){2,7}[0-9a-f.]*     # IPv6 address
    | \+?\d{6,}                           # code or phone number
    """,
    re.VERBOSE | re.IGNORECASE,
)


def describe_exception(error: BaseException) -> dict[str, object]:
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description["sqlstate"] = error.sqlstate
    if isinstance(error, OSError):
        description["errno"] = error.errno
    return description


def list_exception_chain(error: BaseException | None) -> list[BaseException]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return chain


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage() if record.name.startswith("pipit.") else str(record.msg)
        # asyncio and uvicorn append object representations or a formatted traceback.
        summary, *details = message.split("\n")
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": SENSITIVE_VALUE.sub("[redacted]", summary),
        }
        if stack := [line.strip() for line in details if line.startswith('  File "')]:
            entry["stack"] = stack
        if record.exc_info:
            chain = list_exception_chain(record.exc_info[1])
            entry["exceptions"] = [describe_exception(error) for error in chain]
        return json.dumps(entry)


def configure_logging() -> None:
    logging.captureWarnings(True)
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "pipit": {"level": "INFO"},
                # Without a level, each of these two installs a plain-text handler.
                "socketio.server": {"level": "ERROR"},
                "engineio.server": {"level": "ERROR"},
            },
        }
    )
