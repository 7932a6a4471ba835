from fastapi import APIRouter

account_router = APIRouter(tags=["moderation"])
moderator_router = APIRouter(tags=["moderation"])
