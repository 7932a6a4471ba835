"""Declares socket payloads as OpenAPI webhooks, so that the app's types include them."""

from fastapi import APIRouter

webhook_router = APIRouter()
