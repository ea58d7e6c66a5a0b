from typing import Any

import pydantic_core
from flask.json.provider import DefaultJSONProvider


class StrictJsonProvider(DefaultJSONProvider):
    """Rejects NaN, lone surrogates and nesting beyond 200 levels, all of which `json` lets in."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return pydantic_core.to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return pydantic_core.from_json(s, allow_inf_nan=False)
