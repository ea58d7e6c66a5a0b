"""The entry of the worker and beat processes."""

from celery import Celery
from celery.signals import setup_logging

from airnook.wsgi import app

celery: Celery = app.extensions["celery"]


@setup_logging.connect
def keep_logging_configuration(**signal_arguments: object) -> None:
    """Celery leaves the root logger alone when this signal has a receiver."""
