"""A loopback TCP proxy that makes the database unreachable without stopping PostgreSQL."""

import asyncio
from contextlib import closing, suppress

import psycopg

from dev.ports import find_free_port
from dev.settings import LOOPBACK_HOST


class DatabaseProxy:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._target = connection.info.host, connection.info.port
        self._port = find_free_port()
        self._writers = []
        separator = "&" if "?" in database_url else "?"
        self.database_url = f"{database_url}{separator}host={LOOPBACK_HOST}&port={self._port}"

    async def start_forwarding(self):
        self._server = await asyncio.start_server(self._handle_client, LOOPBACK_HOST, self._port)

    def refuse_new_connections(self):
        self._server.close()

    def stop_forwarding(self):
        self.refuse_new_connections()
        for writer in self._writers:
            writer.close()

    async def _handle_client(self, client_reader, client_writer):
        self._writers.append(client_writer)
        host, port = self._target
        if host.startswith("/"):
            reader, writer = await asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
        else:
            reader, writer = await asyncio.open_connection(host, port)
        await asyncio.gather(
            _copy_stream(client_reader, writer), _copy_stream(reader, client_writer)
        )


async def _copy_stream(reader, writer):
    with closing(writer), suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
