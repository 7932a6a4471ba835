from fastapi import APIRouter

router = APIRouter(tags=["reports"])
self_gated_router = APIRouter(tags=["reports"])
