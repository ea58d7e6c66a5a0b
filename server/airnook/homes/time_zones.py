import re
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from airnook.api.fields import create_field_error

TIME_ZONE_NAMES = available_timezones() - {"Factory", "localtime"}
REGIONAL_NAME_PATTERN = re.compile(
    "UTC|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/"
)


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise create_field_error("Choose a time zone such as Europe/London.")
    return name


def list_regional_time_zones() -> list[str]:
    """Return the names that a picker offers: UTC and the Area/City zones."""
    return sorted(filter(REGIONAL_NAME_PATTERN.match, TIME_ZONE_NAMES))


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
