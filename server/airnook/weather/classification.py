"""Names for WMO weather codes and US AQI values."""

from enum import StrEnum

from airnook.metrics.levels import Level

MAX_GOOD_AQI = 50
MAX_MODERATE_AQI = 100


class Condition(StrEnum):
    CLEAR = "clear"
    MOSTLY_CLEAR = "mostlyClear"
    PARTLY_CLOUDY = "partlyCloudy"
    OVERCAST = "overcast"
    FOG = "fog"
    DRIZZLE = "drizzle"
    RAIN = "rain"
    FREEZING_RAIN = "freezingRain"
    SHOWERS = "showers"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"
    UNKNOWN = "unknown"


class AqiCategory(StrEnum):
    GOOD = "good"
    MODERATE = "moderate"
    UNHEALTHY_FOR_SENSITIVE_GROUPS = "unhealthyForSensitiveGroups"
    UNHEALTHY = "unhealthy"
    VERY_UNHEALTHY = "veryUnhealthy"
    HAZARDOUS = "hazardous"


WMO_CODES = {
    Condition.CLEAR: {0},
    Condition.MOSTLY_CLEAR: {1},
    Condition.PARTLY_CLOUDY: {2},
    Condition.OVERCAST: {3},
    Condition.FOG: {45, 48},
    Condition.DRIZZLE: {51, 53, 55},
    Condition.RAIN: {61, 63, 65},
    Condition.FREEZING_RAIN: {56, 57, 66, 67},
    Condition.SHOWERS: {80, 81, 82},
    Condition.SNOW: {71, 73, 75, 77, 85, 86},
    Condition.THUNDERSTORM: {95, 96, 97, 98, 99},
}
MAX_AQI_BY_CATEGORY = {
    AqiCategory.GOOD: MAX_GOOD_AQI,
    AqiCategory.MODERATE: MAX_MODERATE_AQI,
    AqiCategory.UNHEALTHY_FOR_SENSITIVE_GROUPS: 150,
    AqiCategory.UNHEALTHY: 200,
    AqiCategory.VERY_UNHEALTHY: 300,
}


def classify_condition(weather_code: int | None) -> Condition:
    conditions = (condition for condition, codes in WMO_CODES.items() if weather_code in codes)
    return next(conditions, Condition.UNKNOWN)


def classify_aqi(aqi: int) -> AqiCategory:
    categories = (category for category, max_aqi in MAX_AQI_BY_CATEGORY.items() if aqi <= max_aqi)
    return next(categories, AqiCategory.HAZARDOUS)


def get_aqi_level(aqi: int) -> Level:
    """Return the level whose colour the app gives to `aqi`."""
    if aqi <= MAX_GOOD_AQI:
        return Level.GOOD
    return Level.MODERATE if aqi <= MAX_MODERATE_AQI else Level.POOR
