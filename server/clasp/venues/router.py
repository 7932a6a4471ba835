from fastapi import APIRouter

router = APIRouter(tags=["venues"])
moderator_router = APIRouter(tags=["venues"])
