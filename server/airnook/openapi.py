"""Writes `openapi.json`. Run with `python -m airnook.openapi`."""

import json
import re
from pathlib import Path
from typing import Any

from apiflask import APIFlask

from airnook.accounts.authentication import ANONYMOUS_VIEWS
from airnook.api.errors import ErrorOut
from airnook.features import register_features
from airnook.realtime.schemas import SocketEvents

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
SCHEMA_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Refusal",
    "content": {"application/json": {"schema": {"$ref": f"{SCHEMA_PREFIX}ErrorOut"}}},
}


def flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Merge the `Parent.Child` copies that APIFlask makes of each nested schema into `Child`."""
    flattened: dict[str, Any] = json.loads(
        re.sub(rf"{SCHEMA_PREFIX}\w+\.", SCHEMA_PREFIX, json.dumps(document))
    )
    schemas = flattened["components"]["schemas"]
    flattened["components"]["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in schemas.items()
    }
    return flattened


def build_openapi_document() -> dict[str, Any]:
    app = APIFlask("airnook", title="Airnook", version="1.0.0")
    app.config.update(
        OPENAPI_VERSION="3.1.0", AUTO_404_RESPONSE=False, AUTO_VALIDATION_ERROR_RESPONSE=False
    )
    app.security_schemes = {"bearer": {"type": "http", "scheme": "bearer"}}
    register_features(app)
    document = flatten_schema_names(dict(app.spec))  # type: ignore[arg-type]

    schemas = document["components"]["schemas"]
    for model in (ErrorOut, SocketEvents):
        schema = model.model_json_schema(ref_template=SCHEMA_PREFIX + "{model}")
        schemas.update(schema.pop("$defs", {}), **{model.__name__: schema})

    for rule in app.url_map.iter_rules():
        operations = document["paths"].get(re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule), {})
        view = app.view_functions[rule.endpoint]
        for method, operation in operations.items():
            if method.upper() in (rule.methods or ()):
                operation["operationId"] = view.__name__
                operation["responses"]["default"] = ERROR_RESPONSE
                operation["security"] = [] if view in ANONYMOUS_VIEWS else [{"bearer": []}]
    return document


if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(), indent=2, sort_keys=True) + "\n")
