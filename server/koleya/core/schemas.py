from typing import Annotated, Any, TypeAlias, TypeVar

from pydantic import BaseModel, ConfigDict, Field, GetJsonSchemaHandler, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema

MAXIMUM_MONEY_MINOR_UNITS = 100_000_000_000

# PostgreSQL cannot store NUL in a text column.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
ShortText = Annotated[Text, Field(max_length=200)]
MessageText = Annotated[Text, Field(max_length=4_000)]
DescriptionText = Annotated[Text, Field(max_length=10_000)]
Money = Annotated[int, Field(ge=0, le=MAXIMUM_MONEY_MINOR_UNITS, description="Minor units")]
# A path below the API's base URL, as POST /media returns it.
PhotoUrl = Annotated[str, Field(pattern=r"^/media/[A-Za-z0-9_-]{1,64}\.jpg$")]
PhotoUrls = Annotated[list[PhotoUrl], Field(max_length=10)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class UndocumentedNull:
    """Leaves null out of the JSON schema.

    `SkipJsonSchema[None]` would too, but it makes a union, whose errors name each branch, such as
    "title.constrained-str", in place of the field.
    """

    @staticmethod
    def __get_pydantic_json_schema__(
        schema: CoreSchema, handler: GetJsonSchemaHandler
    ) -> JsonSchemaValue:
        value_schema: JsonSchemaValue = handler(schema)["anyOf"][0]
        return value_schema


T = TypeVar("T")
# A PATCH field that may be omitted but cannot be cleared. Null means omitted.
Omittable: TypeAlias = Annotated[T | None, UndocumentedNull]


class ApiModel(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class PatchModel(ApiModel):
    def get_changes(self, *, nullable_fields: frozenset[str] = frozenset()) -> dict[str, Any]:
        """Return the fields that were sent. Null is kept only for `nullable_fields`."""
        return {
            name: value
            for name, value in self.model_dump(exclude_unset=True).items()
            if value is not None or name in nullable_fields
        }
