from clasp.schemas import ApiModel


class CityResponse(ApiModel):
    id: int
    name: str
    country_code: str
    country_name: str
    lat: float
    lng: float
    time_zone: str
