"""`npm run device -- …`: drives the fake device cloud from a terminal."""

import time
from pathlib import Path

import click

from airnook.devices.capabilities import DeviceKind
from airnook.metrics.definitions import Metric
from dev import device_actions
from dev.application import create_dev_app
from dev.recordings import UNIT_CONVERSIONS, Column, read_recording


def split_assignment(text: str) -> tuple[Metric, str]:
    name, _, value = text.partition("=")
    if name not in list(Metric) or not value:
        raise click.BadParameter(f"{text!r} is not METRIC=…; metrics: {', '.join(Metric)}.")
    return Metric(name), value


def parse_reading(text: str) -> tuple[Metric, float]:
    metric, value = split_assignment(text)
    return metric, click.FLOAT(value.replace(",", "."))


def parse_column(text: str) -> tuple[Metric, Column]:
    metric, value = split_assignment(text)
    header, _, unit = value.partition(":")
    if unit not in UNIT_CONVERSIONS:
        raise click.BadParameter(f"unit={unit!r} is not C, F or ppb.")
    return metric, Column(header, unit)


@click.group(name="device")
@click.pass_context
def device_commands(context: click.Context) -> None:
    """Drive the simulated devices while `npm run dev` is running."""
    context.with_resource(create_dev_app().app_context())


@device_commands.command(name="list")
def list_devices() -> None:
    """List the simulated devices."""
    for device in device_actions.get_fake_cloud().list_devices():
        activity = "reporting" if device.generates_readings else "readings paused"
        click.echo(
            f"{device.serial:<12}{device.kind:<12}{activity if device.reporting else 'silent'}"
        )


@device_commands.command(name="create")
@click.argument("kind", type=click.Choice([kind.value for kind in DeviceKind]))
@click.argument("serial", required=False)
@click.option("--silent", is_flag=True, help="Never report, so that it is added as offline.")
@click.option("--paused", is_flag=True, help="Report state only, no generated readings.")
def create_device(kind: str, serial: str | None, silent: bool, paused: bool) -> None:
    """Create an unclaimed device and print its serial."""
    click.echo(device_actions.create_device(DeviceKind(kind), serial, not silent, not paused))


@device_commands.command(name="send")
@click.argument("serial")
@click.argument("readings", nargs=-1, required=True, metavar="METRIC=VALUE...")
def send_readings(serial: str, readings: tuple[str, ...]) -> None:
    """Send one report, and pause the device's own readings."""
    device_actions.send_current_readings(serial, dict(map(parse_reading, readings)))


@device_commands.command(name="replay")
@click.argument("serial")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--column", "columns", multiple=True, metavar="METRIC=HEADER[:UNIT]")
def replay_recording(serial: str, path: Path, columns: tuple[str, ...]) -> None:
    """Send a CSV of readings, shifted to end now, and pause the device's own readings."""
    start_time = time.monotonic()
    recording = read_recording(path, dict(map(parse_column, columns)))
    for metric, column in recording.columns.items():
        click.echo(f"{metric} from column {column.header!r}{column.unit and f' in {column.unit}'}")
    device_actions.replay_readings(serial, recording.rows)
    click.echo(f"Ingested {len(recording.rows):,} rows in {time.monotonic() - start_time:.1f} s")


@device_commands.command(name="filter-hours")
@click.argument("serial")
@click.argument("hours", type=click.FloatRange(min=0))
def set_filter_hours(serial: str, hours: float) -> None:
    """Set the used hours of the device's first filter."""
    device_actions.set_filter_hours(serial, hours)


@device_commands.command(name="stop")
@click.argument("serial")
@click.option("--minutes-ago", type=click.FloatRange(min=0), default=0, help="Backdate the stop.")
def stop_reporting(serial: str, minutes_ago: float) -> None:
    """Stop all reports."""
    device_actions.stop_reporting(serial, minutes_ago)


@device_commands.command(name="resume")
@click.argument("serial")
def resume_reporting(serial: str) -> None:
    """Report again, with generated readings."""
    device_actions.resume_reporting(serial)


@device_commands.command(name="drop-confirmations")
@click.argument("serial")
def drop_confirmations(serial: str) -> None:
    """Ignore commands."""
    device_actions.set_confirmation_delay(serial, None)


@device_commands.command(name="confirm-after")
@click.argument("serial")
@click.argument("seconds", type=click.FloatRange(min=0))
def set_confirmation_delay(serial: str, seconds: float) -> None:
    """Confirm commands after a delay."""
    device_actions.set_confirmation_delay(serial, seconds)
