from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$", description="An ISO 4217 code")]


class RequestModel(BaseModel):
    """camelCase JSON from a client. An unknown field is refused, since dropping it loses data."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        extra="forbid",
        json_schema_serialization_defaults_required=True,
    )


class ResponseModel(BaseModel):
    """camelCase JSON that the server builds from snake_case arguments."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)
