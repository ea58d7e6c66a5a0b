"""Chooses the most useful sentence for a set of devices.

Sentences carry no measured values, so they stay true for as long as the levels do.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from airnook.advice.actions import build_power_action, build_purifier_action, is_in_same_room
from airnook.advice.schemas import AdviceActionOut, AdviceKind, AdviceOut
from airnook.devices.capabilities import DeviceKind
from airnook.devices.schemas import DeviceOut, LatestReadingOut
from airnook.gateways.weather_source import ForecastHour
from airnook.metrics.definitions import METRIC_DEFINITIONS, Metric
from airnook.metrics.levels import STANDARD_BANDS, Level
from airnook.weather.outlook import describe_time_until, is_air_clean

POLLUTANTS = {Metric.PM25, Metric.CO2, Metric.TVOC}
OPEN_WINDOW_SENTENCE = "The air outside is clean, so open a window."
CLOSE_WINDOW_SENTENCE = "It's higher outside, so keep the windows closed."
# Room names that take no article: "Sam's room", "Bedroom 2", "My office".
ARTICLE_FREE_ROOM_PATTERN = re.compile(r"^(the|my|our) |['\u2019]|\d", re.IGNORECASE)


@dataclass(frozen=True)
class Problem:
    """A current reading that is not Good, with what surrounds it."""

    device: DeviceOut
    reading: LatestReadingOut
    devices: Sequence[DeviceOut]
    # From the current hour; empty if the outdoor data is missing or outdated.
    outdoor_hours: Sequence[ForecastHour]
    now: datetime

    @property
    def location(self) -> str:
        room = self.device.room
        if room is None:
            return f"near {self.device.name}"
        return f"in {room}" if ARTICLE_FREE_ROOM_PATTERN.search(room) else f"in the {room}"

    @property
    def outdoor(self) -> ForecastHour:
        return self.outdoor_hours[0] if self.outdoor_hours else ForecastHour(self.now)

    @property
    def is_too_low(self) -> bool:
        return self.reading.value < STANDARD_BANDS[self.reading.metric].good.minimum

    def list_room_devices(self, kind: DeviceKind) -> list[DeviceOut]:
        return [
            device
            for device in self.devices
            if device.kind is kind and device.online and is_in_same_room(device, self.device)
        ]


def build_advice(
    kind: AdviceKind, *sentences: str, action: AdviceActionOut | None = None
) -> AdviceOut:
    return AdviceOut(kind=kind, message=" ".join(sentences), action=action)


def advise_on_pm25(problem: Problem) -> AdviceOut:
    finding = f"PM2.5 is high {problem.location}."
    is_higher_outdoors = (problem.outdoor.pm25 or 0) > problem.reading.value
    window_sentences = [CLOSE_WINDOW_SENTENCE] if is_higher_outdoors else []
    purifiers = problem.list_room_devices(DeviceKind.PURIFIER)

    if action := next(filter(None, map(build_purifier_action, purifiers)), None):
        sentences = [finding, "Turn the purifier up.", *window_sentences]
        return build_advice(AdviceKind.PURIFIER, *sentences, action=action)
    if is_higher_outdoors:
        return build_advice(AdviceKind.CLOSE_WINDOW, finding, *window_sentences)
    if any(purifier.power for purifier in purifiers):
        return build_advice(AdviceKind.PURIFIER, finding, "Leave the purifier running.")
    if is_air_clean(problem.outdoor):
        return build_advice(AdviceKind.OPEN_WINDOW, finding, OPEN_WINDOW_SENTENCE)
    remedy = "Look for a source, such as cooking, candles or smoke."
    return build_advice(AdviceKind.FIND_SOURCE, finding, remedy)


def advise_on_gas(problem: Problem) -> AdviceOut:
    """CO2 and TVOC pass through particle filters, so only airing helps."""
    finding = f"{METRIC_DEFINITIONS[problem.reading.metric].label} is high {problem.location}."
    next_clean_hour = next(filter(is_air_clean, problem.outdoor_hours), None)
    if problem.outdoor.aqi is None:
        remedy = "Air the room for a few minutes."
    elif is_air_clean(problem.outdoor):
        remedy = OPEN_WINDOW_SENTENCE
    elif next_clean_hour:
        delay = describe_time_until(next_clean_hour.at, problem.now)
        remedy = f"Air the room briefly, or {delay}, when the air outside should be cleaner."
    else:
        remedy = "The air outside isn't clean either, so air the room only briefly."
    return build_advice(AdviceKind.OPEN_WINDOW, finding, remedy)


def advise_on_humidity(problem: Problem) -> AdviceOut:
    is_dry = problem.is_too_low
    humidifiers = problem.list_room_devices(DeviceKind.HUMIDIFIER)
    actions = (build_power_action(humidifier, power=is_dry) for humidifier in humidifiers)
    action = next(filter(None, actions), None)
    if action:
        remedy = f"Turn the humidifier {'on' if is_dry else 'off'}."
    elif not is_dry:
        remedy = "Run an extractor fan or a dehumidifier."
    elif any(humidifier.power for humidifier in humidifiers):
        remedy = "Check that the humidifier has water."
    else:
        remedy = "A humidifier, or a little less heating, would help."
    finding = f"The air is {'dry' if is_dry else 'humid'} {problem.location}."
    return build_advice(AdviceKind.HUMIDITY, finding, remedy, action=action)


def advise_on_temperature(problem: Problem) -> AdviceOut:
    if problem.is_too_low:
        message = f"It's cold {problem.location}. Turn the heating up."
    else:
        message = f"It's warm {problem.location}. Draw the blinds, and turn any heating down."
    return build_advice(AdviceKind.TEMPERATURE, message)


# In order of priority among problems of the same level.
ADVISERS = {
    Metric.PM25: advise_on_pm25,
    Metric.CO2: advise_on_gas,
    Metric.TVOC: advise_on_gas,
    Metric.HUMIDITY: advise_on_humidity,
    Metric.TEMP: advise_on_temperature,
}


def list_rated_readings(devices: Sequence[DeviceOut]) -> list[tuple[DeviceOut, LatestReadingOut]]:
    """Return the current readings that have a level."""
    return [
        (device, reading)
        for device in devices
        for reading in device.latest_readings
        if reading.level and not reading.stale
    ]


def rank_problem(problem: Problem) -> tuple[bool, int]:
    return problem.reading.level is not Level.POOR, list(ADVISERS).index(problem.reading.metric)


def build_all_good_advice(devices: Sequence[DeviceOut], metrics: set[Metric]) -> AdviceOut:
    quality = "fresh" if metrics & POLLUTANTS else "comfortable"
    is_complete = all(device.online or device.kind is DeviceKind.PROTECTION for device in devices)
    rooms = "every room" if is_complete else "every reporting room"
    return build_advice(AdviceKind.FRESH_AIR, f"The air is {quality} in {rooms}.")


def choose_advice(
    devices: Sequence[DeviceOut],
    outdoor_hours: Sequence[ForecastHour],
    now: datetime,
    alarm: tuple[UUID, Metric] | None = None,
) -> AdviceOut | None:
    """Advise on the worst current reading, or only on the device and metric of `alarm`.

    Among equally bad readings, one with which a device can help comes first.
    """
    rated_readings = list_rated_readings(devices)
    problems = [
        Problem(device, reading, devices, outdoor_hours, now)
        for device, reading in rated_readings
        if reading.level is not Level.GOOD and alarm in (None, (device.id, reading.metric))
    ]
    if problems:
        top_rank = min(map(rank_problem, problems))
        candidates = [
            ADVISERS[problem.reading.metric](problem)
            for problem in problems
            if rank_problem(problem) == top_rank
        ]
        return next((advice for advice in candidates if advice.action), candidates[0])
    if rated_readings and alarm is None:
        return build_all_good_advice(devices, {reading.metric for _, reading in rated_readings})
    return None
