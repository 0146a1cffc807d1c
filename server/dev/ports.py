import socket
import sys

from dev.settings import LOOPBACK_HOST


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def exit_if_port_in_use(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError:
        sys.exit(f"Port {port} is in use. Stop the program that uses it, or choose another port.")
