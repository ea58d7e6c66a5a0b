"""A Mosquitto with the repository's configuration and ACL."""

import getpass
import os
import secrets
import shutil
import subprocess
from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import Self

from airnook.gateways.mqtt.connection import MqttConnection
from dev.production_stack.processes import (
    LOOPBACK_HOST,
    SERVER_DIRECTORY,
    ChildProcess,
    find_free_port,
    is_port_open,
)

CONFIGURATION_DIRECTORY = SERVER_DIRECTORY / "mosquitto"
SERVER_USER = "airnook-server"
# One account that publishes for any number of simulated devices.
SIMULATOR_USER = "simulator"


def find_program(name: str) -> str:
    """Search the sbin directories too: packages install the broker there, outside users' PATH."""
    directories = [os.environ["PATH"], "/usr/sbin", "/usr/local/sbin", "/opt/homebrew/sbin"]
    path = shutil.which(name, path=os.pathsep.join(directories))
    if not path:
        raise FileNotFoundError(f"{name} is not installed; the README lists what the tests need")
    return path


def publish_messages(url: str, messages: Sequence[tuple[str, bytes]], retain: bool = False) -> None:
    """Publish `(topic, payload)` pairs in order at QoS 1, and wait for the broker's acceptance."""
    with MqttConnection(url) as connection:
        connection.publish_messages(messages, retain=retain)


class MosquittoBroker:
    """Differs from production only in its port, its directories and the simulator's account."""

    def __init__(self, directory: Path, device_users: Iterable[str] = ()) -> None:
        self.directory = directory
        self.port = find_free_port()
        users = [SERVER_USER, SIMULATOR_USER, "zigbee2mqtt", *device_users]
        self.passwords = {user: secrets.token_hex(16) for user in users}
        self.server_url = self.get_url(SERVER_USER)
        self.simulator_url = self.get_url(SIMULATOR_USER)
        self.configuration_path = directory / "mosquitto.conf"
        self.write_configuration()
        self.process = ChildProcess(
            [find_program("mosquitto"), "-c", str(self.configuration_path)],
            directory / "mosquitto.log",
        )

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.process.kill()

    def get_url(self, user: str) -> str:
        return f"mqtt://{user}:{self.passwords[user]}@{LOOPBACK_HOST}:{self.port}"

    def start(self) -> None:
        self.process.start()
        self.process.wait_until_ready(lambda: is_port_open(self.port))

    def stop(self) -> None:
        self.process.stop()

    def write_configuration(self) -> None:
        configuration = (
            (CONFIGURATION_DIRECTORY / "mosquitto.conf")
            .read_text()
            .replace("listener 1883", f"listener {self.port} {LOOPBACK_HOST}")
            .replace("/etc/mosquitto", str(self.directory))
            .replace("/var/lib/mosquitto", str(self.directory))
        )
        # Started as root, Mosquitto would switch to a user who cannot read the directory.
        self.configuration_path.write_text(f"{configuration}\nuser {getpass.getuser()}\n")

        acl = (CONFIGURATION_DIRECTORY / "acl").read_text()
        (self.directory / "acl").write_text(f"{acl}\nuser {SIMULATOR_USER}\ntopic readwrite #\n")

        password_path = self.directory / "passwords"
        password_path.touch(mode=0o600)
        password_path.write_text(
            "".join(f"{user}:{password}\n" for user, password in self.passwords.items())
        )
        subprocess.run([find_program("mosquitto_passwd"), "-U", password_path], check=True)
