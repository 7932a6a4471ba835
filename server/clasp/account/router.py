from fastapi import APIRouter

account_router = APIRouter(tags=["account"])
self_gated_router = APIRouter(tags=["account"])
router = APIRouter(tags=["account"])
