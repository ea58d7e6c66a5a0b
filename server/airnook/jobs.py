"""Celery set-up, and the helpers that declare and enqueue background jobs."""

from collections.abc import Callable
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask, current_app

from airnook.database import run_after_commit
from airnook.settings import Settings

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": 2,
            "max_retries": 1,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
        beat_schedule=BEAT_SCHEDULE,
    )
    celery.set_default()
    return celery


def register_periodic_job(seconds: float) -> Callable[[Callable[[], None]], Callable[[], None]]:
    """Register a function as a Celery task, under its own name, that runs every `seconds`."""

    def register_function(function: Callable[[], None]) -> Callable[[], None]:
        name = function.__name__
        shared_task(name=name)(function)
        # Expiry keeps a worker that was down from executing every missed run.
        options = {"expires": max(seconds, 30)}
        BEAT_SCHEDULE[name] = {"task": name, "schedule": seconds, "options": options}
        return function

    return register_function


def enqueue_job(name: str, *arguments: object) -> None:
    """Enqueue the task `name` after the commit. `arguments` stay out of Celery's logs."""
    task = current_app.extensions["celery"].tasks[name]
    run_after_commit(lambda: task.apply_async(arguments, argsrepr="(...)"))
