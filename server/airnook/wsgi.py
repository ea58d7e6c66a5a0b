"""The production entry: builds the application with the real gateways."""

from airnook.app import create_app
from airnook.context import Gateways
from airnook.gateways.mqtt.cloud import MqttDeviceCloud
from airnook.gateways.open_meteo_weather_source import OpenMeteoWeatherSource
from airnook.gateways.smtp_mail_sender import SmtpMailSender
from airnook.notifications.socket_push_sender import SocketPushSender
from airnook.production.logs import configure_logging
from airnook.production.settings import ProductionSettings, load_settings


def create_gateways(settings: ProductionSettings) -> Gateways:
    smtp_url, sender = settings.smtp_url, settings.mail_sender
    weather_url = settings.weather_source_url
    return Gateways(
        device_cloud=MqttDeviceCloud(settings),
        push_sender=SocketPushSender(),
        mail_sender=SmtpMailSender(smtp_url, sender) if smtp_url and sender else None,
        weather_source=OpenMeteoWeatherSource(str(weather_url)) if weather_url else None,
    )


settings = load_settings()
configure_logging(settings)
app = create_app(settings, create_gateways(settings))
