"""`python -m dev`: prepares the dev stack and runs its processes."""

import contextlib
import os
import sys
import tempfile

import click
import flask_migrate
from pydantic import ValidationError

from airnook.ingest.loop import run_ingest
from airnook.production.settings import describe_invalid_settings
from dev.application import create_dev_app, load_dev_settings
from dev.demo_accounts import load_spare_devices
from dev.demo_home import load_demo_home
from dev.device_commands import device_commands
from dev.fake_device_cloud import DevCommandError, FakeDeviceCloud
from dev.simulator import Simulator
from dev.storage import prepare_database, prepare_redis


@click.group(commands=[device_commands])
def dev_commands() -> None:
    """Airnook's server with stand-ins for devices, weather and mail."""


@dev_commands.command(name="prepare")
@click.option("--reset", is_flag=True, help="Drop the database and the Redis keys first.")
@click.option("--demo/--no-demo", default=True, help="Load the demo account.")
def prepare_stack(reset: bool, demo: bool) -> None:
    """Create and migrate the database, and load the demo data once."""
    settings = load_dev_settings()
    prepare_redis(settings, reset)
    prepare_database(settings, reset)
    with create_dev_app().app_context():
        flask_migrate.upgrade()
        load_spare_devices()
        if demo:
            load_demo_home()


@dev_commands.command(name="web")
def run_web() -> None:
    """Serve the API and the sockets on $HOST:$PORT."""
    os.execv(sys.executable, [sys.executable, "-m", "gunicorn", "--config=dev/gunicorn_config.py"])


@dev_commands.command(name="ingest")
def run_dev_ingest() -> None:
    """Store the simulated devices' messages."""
    run_ingest(create_dev_app())


@dev_commands.command(name="worker")
def run_worker() -> None:
    """Run the background jobs and their schedule."""
    options = ["--beat", "--concurrency=2", "--loglevel=warning", "--without-gossip"]
    with tempfile.TemporaryDirectory() as schedule_directory:
        create_dev_app().extensions["celery"].start(
            ["--quiet", "worker", *options, f"--schedule={schedule_directory}/schedule"]
        )


@dev_commands.command(name="simulator")
def run_simulator() -> None:
    """Play the simulated devices."""
    with contextlib.suppress(KeyboardInterrupt):
        Simulator(FakeDeviceCloud(load_dev_settings())).run()


if __name__ == "__main__":
    try:
        dev_commands()
    except DevCommandError as error:
        sys.exit(str(error))
    except ValidationError as error:
        sys.exit(describe_invalid_settings(error))
