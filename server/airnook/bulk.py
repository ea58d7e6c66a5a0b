"""Set-based reads and writes, for paths on which an ORM instance per row costs too much."""

from collections.abc import Iterable, Sequence
from typing import Any

import msgspec
import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import InstrumentedAttribute

from airnook.database import Base, db


def match_any(
    column: InstrumentedAttribute[Any] | sa.ColumnElement[Any], values: Iterable[Any]
) -> sa.ColumnElement[bool]:
    """Return `column IN values` with one array parameter instead of one parameter per value."""
    return column == sa.any_(sa.literal(list(values), sa.ARRAY(column.type)))


def select_fields(model: type[Base], record_type: type[msgspec.Struct]) -> sa.Select[Any]:
    """Select the columns of `model` that `record_type` has as fields, in the fields' order."""
    return sa.select(*(model.__table__.c[name] for name in record_type.__struct_fields__))


def update_rows(model: type[Base], records: Sequence[msgspec.Struct]) -> None:
    """Write each record's fields to the row of `model` with the record's primary key."""
    if not records:
        return
    table = model.__table__
    columns = [table.c[name] for name in records[0].__struct_fields__]
    encoded_records = sa.cast(sa.literal(msgspec.json.encode(records).decode()), JSONB)
    source = (
        sa.func.jsonb_to_recordset(encoded_records)
        .table_valued(*(sa.column(column.name, column.type) for column in columns))
        .render_derived(with_types=True)
    )
    (key,) = table.primary_key
    db.session.execute(
        sa.update(model)
        .where(key == source.c[key.name])
        .where(match_any(key, (getattr(record, key.name) for record in records)))
        .values({column: source.c[column.name] for column in columns if column is not key})
        .execution_options(synchronize_session=False)
    )
