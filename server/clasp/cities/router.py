from fastapi import APIRouter

from clasp.cities import service
from clasp.cities.schemas import CityResponse
from clasp.dependencies import RequestSession
from clasp.pagination import Page
from clasp.schemas import Latitude, Longitude, SearchQuery

adult_router = APIRouter(prefix="/cities", tags=["cities"])


@adult_router.get("")
def suggest_cities(session: RequestSession, query: SearchQuery = "") -> Page[CityResponse]:
    cities = service.suggest_cities(session, query)
    return Page(items=[CityResponse.model_validate(city) for city in cities], next_cursor=None)


@adult_router.get("/nearest")
def get_nearest_city(session: RequestSession, lat: Latitude, lng: Longitude) -> CityResponse:
    return CityResponse.model_validate(service.find_nearest_city(session, lat, lng))
