"""Access to the settings and gateways that the entry point passed to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from airnook.gateways.device_cloud import DeviceCloud
from airnook.gateways.mail_sender import MailSender
from airnook.gateways.push_sender import PushSender
from airnook.gateways.weather_source import WeatherSource
from airnook.settings import Settings


@dataclass
class Gateways:
    device_cloud: DeviceCloud
    push_sender: PushSender
    mail_sender: MailSender | None
    weather_source: WeatherSource | None


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
