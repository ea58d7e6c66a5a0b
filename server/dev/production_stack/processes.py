"""Child processes, each in a process group of its own."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import TypeVar

SERVER_DIRECTORY = Path(__file__).parents[2]
LOOPBACK_HOST = "127.0.0.1"
STOP_TIMEOUT_SECONDS = 20

Result = TypeVar("Result")


def wait_until(
    get_result: Callable[[], Result], description: str, timeout_seconds: float = 90
) -> Result:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting until {description}")
        time.sleep(0.05)
    return result


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


class ChildProcess:
    """A restartable command that appends its output to `log_path`."""

    def __init__(
        self, command: Sequence[str], log_path: Path, environment: Mapping[str, str] | None = None
    ) -> None:
        self.command = command
        self.log_path = log_path
        self.environment = environment
        self.popen: subprocess.Popen[bytes] | None = None
        self.log_offset = 0

    @property
    def pid(self) -> int:
        assert self.popen, f"{self.command} has not been started"
        return self.popen.pid

    def is_running(self) -> bool:
        return self.popen is not None and self.popen.poll() is None

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.log_offset = log_file.tell()
            self.popen = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def read_log(self) -> str:
        """Return the output since the last start."""
        return self.log_path.read_bytes()[self.log_offset :].decode(errors="replace")

    def wait_until_ready(self, is_ready: Callable[[], bool]) -> None:
        wait_until(lambda: is_ready() or not self.is_running(), f"{self.command} is ready")
        if not self.is_running():
            raise RuntimeError(f"{self.command} exited:\n{self.read_log()}")

    def stop(self) -> None:
        """Send SIGTERM, and kill what is left of the process group after the exit or a timeout."""
        if self.popen:
            self.popen.terminate()
            with suppress(subprocess.TimeoutExpired):
                self.popen.wait(STOP_TIMEOUT_SECONDS)
        self.kill()

    def kill(self) -> None:
        if self.popen:
            with suppress(ProcessLookupError, PermissionError):
                os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()
        self.popen = None
