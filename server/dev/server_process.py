"""Runs `roomcue serve` as a child process on loopback, for tests and benchmarks."""

import asyncio
import os
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path

from dev.ports import find_free_port
from dev.settings import DEV_SECRET_KEY, LOOPBACK_HOST
from dev.smtp_server import RecordingSmtpServer, run_smtp_server

COMMAND_PATH = Path(sys.executable).with_name("roomcue")
START_TIMEOUT_SECONDS = 60


def build_environment(database_url: str, smtp_port: int) -> dict[str, str]:
    return os.environ | {
        "DATABASE_URL": database_url,
        "SECRET_KEY": DEV_SECRET_KEY,
        "PUBLIC_URL": "https://roomcue.example.com",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM": "roomcue@example.com",
    }


class ServerProcess:
    process: asyncio.subprocess.Process

    def __init__(self, database_url: str, mail_server: RecordingSmtpServer) -> None:
        self.mail_server = mail_server
        self._environment = build_environment(database_url, mail_server.port)
        self._port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self._port}"

    async def start_process(self) -> None:
        """Start the server and wait until it accepts connections."""
        self.process = await asyncio.create_subprocess_exec(
            COMMAND_PATH,
            "serve",
            f"--port={self._port}",
            env=self._environment,
            stdout=asyncio.subprocess.DEVNULL,
        )
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            while self.process.returncode is None:
                with suppress(ConnectionRefusedError):
                    _, writer = await asyncio.open_connection(LOOPBACK_HOST, self._port)
                    writer.close()
                    return
                await asyncio.sleep(0.05)
        raise RuntimeError(f"roomcue serve exited with status {self.process.returncode}")

    async def kill_process(self) -> None:
        with suppress(ProcessLookupError):
            self.process.kill()
        await self.process.wait()


@asynccontextmanager
async def run_server_process(database_url: str) -> AsyncIterator[ServerProcess]:
    async with run_smtp_server() as mail_server:
        server = ServerProcess(database_url, mail_server)
        try:
            await server.start_process()
            yield server
        finally:
            await server.kill_process()
