from collections.abc import Iterable
from typing import Any

import sqlalchemy as sa
from sqlalchemy.orm import InstrumentedAttribute


def match_any(
    column: InstrumentedAttribute[Any] | sa.ColumnElement[Any], values: Iterable[Any]
) -> sa.ColumnElement[bool]:
    """Return `column IN values` with one array parameter instead of one parameter per value."""
    return column == sa.any_(sa.literal(list(values), sa.ARRAY(column.type)))
