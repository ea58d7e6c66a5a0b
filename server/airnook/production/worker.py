"""The entry of the worker and beat processes."""

import logging

from celery import Celery
from celery.signals import beat_init, setup_logging, worker_ready

from airnook.garbage_collection import tune_garbage_collector
from airnook.wsgi import app

logger = logging.getLogger(__name__)

celery: Celery = app.extensions["celery"]
tune_garbage_collector()


@setup_logging.connect
def keep_logging_configuration(**signal_arguments: object) -> None:
    """Celery leaves the root logger alone when this signal has a receiver."""


@worker_ready.connect
@beat_init.connect
def log_start(**signal_arguments: object) -> None:
    logger.info("Celery has started")
