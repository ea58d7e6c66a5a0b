"""The feature packages' routes and jobs."""

from importlib import import_module

from apiflask import APIFlask

from airnook.accounts.routes import blueprint as accounts_blueprint
from airnook.alarms.routes import blueprint as alarms_blueprint
from airnook.alerts.routes import blueprint as alerts_blueprint
from airnook.commands.routes import blueprint as commands_blueprint
from airnook.consumables.routes import blueprint as consumables_blueprint
from airnook.devices.routes import blueprint as devices_blueprint
from airnook.groups.routes import blueprint as groups_blueprint
from airnook.health.routes import blueprint as health_blueprint
from airnook.homes.routes import blueprint as homes_blueprint
from airnook.metrics.routes import blueprint as metrics_blueprint
from airnook.notifications.routes import blueprint as notifications_blueprint
from airnook.overview.routes import blueprint as overview_blueprint
from airnook.readings.routes import blueprint as readings_blueprint
from airnook.runs.routes import blueprint as runs_blueprint
from airnook.scenarios.routes import blueprint as scenarios_blueprint
from airnook.shares.routes import blueprint as shares_blueprint
from airnook.weather.routes import blueprint as weather_blueprint

BLUEPRINTS = [
    accounts_blueprint,
    alarms_blueprint,
    alerts_blueprint,
    commands_blueprint,
    consumables_blueprint,
    devices_blueprint,
    groups_blueprint,
    health_blueprint,
    homes_blueprint,
    metrics_blueprint,
    notifications_blueprint,
    overview_blueprint,
    readings_blueprint,
    runs_blueprint,
    scenarios_blueprint,
    shares_blueprint,
    weather_blueprint,
]

# Importing these registers their Celery tasks and socket handlers.
HANDLER_MODULES = [
    "airnook.accounts.tasks",
    "airnook.commands.tasks",
    "airnook.consumables.tasks",
    "airnook.mail.tasks",
    "airnook.notifications.tasks",
    "airnook.offline.tasks",
    "airnook.readings.tasks",
    "airnook.realtime.handlers",
    "airnook.runs.tasks",
    "airnook.scenarios.tasks",
    "airnook.weather.tasks",
]


def register_features(app: APIFlask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for module_name in HANDLER_MODULES:
        import_module(module_name)
