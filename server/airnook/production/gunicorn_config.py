"""The settings of the web process."""

import os

from airnook.garbage_collection import tune_garbage_collector
from airnook.production.settings import load_settings

# Invalid settings stop the master process here; in a worker they would cause endless restarts.
load_settings()

bind = f"{os.environ.get('HOST') or '127.0.0.1'}:{os.environ.get('PORT') or 8000}"
workers = int(os.environ.get("WEB_CONCURRENCY") or 2)
worker_class = "gevent"
worker_connections = 5000
# Open sockets never finish by themselves, and their clients reconnect.
graceful_timeout = 5
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    tune_garbage_collector()
