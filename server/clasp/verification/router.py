from fastapi import APIRouter

router = APIRouter(tags=["verification"])
moderator_router = APIRouter(tags=["verification"])
