"""A loopback TCP proxy that injects database faults without changing PostgreSQL."""

import asyncio
import math
from contextlib import closing, suppress

import psycopg

from dev.ports import find_free_port
from dev.settings import LOOPBACK_HOST

# The first byte of PostgreSQL's NotificationResponse message.
NOTIFICATION_MESSAGE_TYPE = b"A"


def add_url_parameters(database_url, query):
    separator = "&" if "?" in database_url else "?"
    return f"{database_url}{separator}{query}"


class ProxiedConnection:
    def __init__(self, client_writer, *, is_frozen, drops_notifications):
        self.client_writer = client_writer
        self.is_listening = False
        # A frozen connection stays open, and discards the data of both directions.
        self.is_frozen = is_frozen
        self._drops_notifications = drops_notifications

    async def copy_stream(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while data := await reader.read(65536):
                if b"LISTEN " in data:
                    self.is_listening = True
                if self._drops_notifications and data.startswith(NOTIFICATION_MESSAGE_TYPE):
                    continue
                if not self.is_frozen:
                    writer.write(data)
                    await writer.drain()


class DatabaseProxy:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self._target = connection.info.host, connection.info.port
        self._port = find_free_port()
        self._connections = []
        # Acts as the connection limit of a PostgreSQL role.
        self.connection_limit = math.inf
        self.freezes_new_connections = False
        # Applies to the connections that are made afterwards.
        self.drops_notifications = False
        self.database_url = add_url_parameters(
            database_url, f"host={LOOPBACK_HOST}&port={self._port}&sslmode=disable"
        )

    async def start_forwarding(self):
        self._server = await asyncio.start_server(self._handle_client, LOOPBACK_HOST, self._port)

    def count_connections(self):
        return sum(not connection.client_writer.is_closing() for connection in self._connections)

    def stop_forwarding(self):
        self._server.close()
        for connection in self._connections:
            connection.client_writer.close()

    def freeze_listen_connection(self):
        for connection in self._connections:
            connection.is_frozen = connection.is_listening

    def freeze_all_connections(self):
        self.freezes_new_connections = True
        for connection in self._connections:
            connection.is_frozen = True

    async def _handle_client(self, client_reader, client_writer):
        if self.count_connections() >= self.connection_limit:
            client_writer.close()
            return
        connection = ProxiedConnection(
            client_writer,
            is_frozen=self.freezes_new_connections,
            drops_notifications=self.drops_notifications,
        )
        self._connections.append(connection)
        host, port = self._target
        if host.startswith("/"):
            reader, writer = await asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
        else:
            reader, writer = await asyncio.open_connection(host, port)
        await asyncio.gather(
            connection.copy_stream(client_reader, writer),
            connection.copy_stream(reader, client_writer),
        )
