"""The production entry: builds the application with the real gateways."""

from apiflask import APIFlask

from airnook.app import create_app
from airnook.context import Gateways
from airnook.gateways.mqtt.cloud import MqttDeviceCloud
from airnook.gateways.open_meteo_weather_source import OpenMeteoWeatherSource
from airnook.gateways.smtp_mail_sender import SmtpMailSender
from airnook.notifications.socket_push_sender import SocketPushSender
from airnook.production.logs import configure_logging
from airnook.production.settings import ProductionSettings, load_settings


def create_production_app(settings: ProductionSettings) -> APIFlask:
    smtp_url, sender = settings.smtp_url, settings.mail_sender
    mail_sender = SmtpMailSender(smtp_url, sender) if smtp_url and sender else None
    weather_url = settings.weather_source_url
    weather_source = OpenMeteoWeatherSource(str(weather_url)) if weather_url else None
    gateways = Gateways(MqttDeviceCloud(settings), SocketPushSender(), mail_sender, weather_source)
    app = create_app(settings, gateways)
    if mail_sender:
        mail_sender.init_app(app)
    return app


settings = load_settings()
configure_logging(settings)
app = create_production_app(settings)
