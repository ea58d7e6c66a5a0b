"""A whole installation: the Procfile's processes, with a broker, a Redis and a database."""

import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass

import psycopg

from dev.production_stack.broker import MosquittoBroker, find_program
from dev.production_stack.processes import (
    LOOPBACK_HOST,
    SERVER_DIRECTORY,
    ChildProcess,
    find_free_port,
    is_port_open,
)
from dev.production_stack.stack import ProductionStack
from dev.temporary_services import create_temporary_database

SMTP_PASSWORD = "smtp-password"


class RedisServer:
    """Keeps nothing on disk, so a restart also flushes it."""

    def __init__(self, directory):
        self.port = find_free_port()
        self.url = f"redis://{LOOPBACK_HOST}:{self.port}/0"
        options = ["--bind", LOOPBACK_HOST, "--port", str(self.port), "--save", ""]
        command = [find_program("redis-server"), *options, "--dir", str(directory)]
        self.process = ChildProcess(command, directory / "redis.log")

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_details):
        self.process.kill()

    def start(self):
        self.process.start()
        self.process.wait_until_ready(lambda: is_port_open(self.port))


@dataclass
class Deployment:
    stack: ProductionStack
    broker: MosquittoBroker
    redis: RedisServer
    database_url: str

    def query_value(self, statement, *parameters):
        with psycopg.connect(self.database_url) as connection:
            return connection.execute(statement, parameters).fetchone()[0]

    def terminate_database_connections(self):
        """Terminate the other connections to this deployment's database; return their count."""
        return self.query_value(
            "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )

    def run_job(self, name):
        """Run a Celery task to its end, in a process with the deployment's environment."""
        script = (
            f"import airnook.production.worker as w; w.celery.tasks[{name!r}].apply(throw=True)"
        )
        subprocess.run(
            [sys.executable, "-c", script],
            cwd=SERVER_DIRECTORY,
            env=self.stack.environment,
            check=True,
        )

    def get_exited_process_names(self):
        return [name for name, item in self.stack.processes.items() if not item.is_running()]

    def read_logs(self):
        return "".join(item.log_path.read_text() for item in self.stack.processes.values())


@contextmanager
def create_deployment(directory, device_users=()):
    """Yield a migrated deployment. Its processes are not started."""
    with (
        create_temporary_database() as database_url,
        RedisServer(directory) as redis,
        MosquittoBroker(directory, device_users) as broker,
        socket.socket() as smtp_socket,
    ):
        # Bound but not listening: every mail fails, and its failure is logged.
        smtp_socket.bind((LOOPBACK_HOST, 0))
        smtp_port = smtp_socket.getsockname()[1]
        variables = {
            "DATABASE_URL": database_url,
            "REDIS_URL": redis.url,
            "MQTT_URL": broker.server_url,
            "SMTP_URL": f"smtp://mailer:{SMTP_PASSWORD}@{LOOPBACK_HOST}:{smtp_port}",
            "MAIL_SENDER": "air@example.com",
            "SIGNUP_ENABLED": "true",
            "BCRYPT_ROUNDS": "4",
        }
        with ProductionStack(directory, variables) as stack:
            stack.run_release()
            yield Deployment(stack, broker, redis, database_url)
