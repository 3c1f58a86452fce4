from importlib import import_module

from fastapi import APIRouter

import_module("koleya.clubs.models")

router = APIRouter()
