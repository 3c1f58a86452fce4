from fastapi import APIRouter

router = APIRouter(tags=["riding_rules"])
