"""The grid on which forecasts are stored, so that nearby homes share one."""

from typing import NamedTuple

import sqlalchemy as sa

from airnook.database import db
from airnook.homes.models import Home


class Cell(NamedTuple):
    """Coordinates rounded to 0.1°, about 11 km: the same precision that a member sees."""

    lat: float
    lon: float


def get_cell(lat: float, lon: float) -> Cell:
    # Adding 0.0 turns -0.0 into 0.0.
    return Cell(round(lat, 1) + 0.0, round(lon, 1) + 0.0)


def get_home_cell(home: Home) -> Cell | None:
    return None if home.lat is None or home.lon is None else get_cell(home.lat, home.lon)


def list_home_cells() -> set[Cell]:
    locations = db.session.execute(sa.select(Home.lat, Home.lon))
    return {get_cell(lat, lon) for lat, lon in locations if lat is not None and lon is not None}


def list_cell_homes(cell: Cell) -> list[Home]:
    nearby_homes = db.session.scalars(
        sa.select(Home)
        .where(Home.lat.between(cell.lat - 0.1, cell.lat + 0.1))
        .where(Home.lon.between(cell.lon - 0.1, cell.lon + 0.1))
        .order_by(Home.id)
    )
    return [home for home in nearby_homes if get_home_cell(home) == cell]
