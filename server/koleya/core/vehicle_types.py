from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field


class VehicleType(StrEnum):
    BUGGY_UTV = "buggy_utv"
    ATV = "atv"
    SUV = "suv"
    SNOWMOBILE = "snowmobile"
    ENDURO = "enduro"


VehicleTypes = Annotated[
    list[VehicleType],
    Field(min_length=1, max_length=len(VehicleType)),
    AfterValidator(lambda types: [member for member in VehicleType if member in types]),
]
