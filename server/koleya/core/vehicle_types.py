from enum import StrEnum


class VehicleType(StrEnum):
    BUGGY_UTV = "buggy_utv"
    ATV = "atv"
    SUV = "suv"
    SNOWMOBILE = "snowmobile"
    ENDURO = "enduro"
