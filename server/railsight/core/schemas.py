from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class RequestModel(BaseModel):
    """Client input, with camelCase keys."""

    model_config = ConfigDict(alias_generator=to_camel, allow_inf_nan=False)


class ResponseModel(BaseModel):
    """Server output, constructed with snake_case arguments and serialized with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )
