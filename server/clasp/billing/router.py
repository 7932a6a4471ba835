from fastapi import APIRouter

public_router = APIRouter(tags=["billing"])
router = APIRouter(tags=["billing"])
