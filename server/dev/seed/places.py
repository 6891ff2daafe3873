"""Fictional patients and clinics. The streets are invented; the districts are real."""

from typing import NamedTuple


class Place(NamedTuple):
    address: str
    area: str
    lat: float
    lng: float


class Patient(NamedTuple):
    last_initial: str
    language: str
    home: Place


PATIENTS = {
    "Rosa": Patient(
        "M",
        "es",
        Place("5210 W Ocotillo Bend, Phoenix, AZ 85031", "Maryvale, Phoenix", 33.48, -112.152),
    ),
    "Walter": Patient(
        "K", "en", Place("7418 N Quail Hollow Dr, Glendale, AZ 85301", "Glendale", 33.54, -112.186)
    ),
    "Imani": Patient(
        "T", "en", Place("236 E Copper Wren Ln, Mesa, AZ 85201", "Downtown Mesa", 33.42, -111.826)
    ),
    "Hector": Patient(
        "V",
        "es",
        Place(
            "1903 W Yucca Ridge Rd, Phoenix, AZ 85041", "South Mountain, Phoenix", 33.39, -112.098
        ),
    ),
    "Joan": Patient(
        "P",
        "en",
        Place("8840 E Agave Vista, Scottsdale, AZ 85257", "South Scottsdale", 33.47, -111.893),
    ),
    "Minh": Patient(
        "N",
        "en",
        Place("3127 W Canal Lantern Way, Phoenix, AZ 85017", "Alhambra, Phoenix", 33.51, -112.125),
    ),
    "Curtis": Patient(
        "B",
        "en",
        Place("912 E Mesquite Hill Ct, Phoenix, AZ 85020", "Sunnyslope, Phoenix", 33.57, -112.062),
    ),
    "Elena": Patient(
        "R", "es", Place("4455 S Cholla Grove Ave, Tempe, AZ 85282", "Tempe", 33.38, -111.944)
    ),
}

CLINICS = {
    "Midtown Orthopedics": Place(
        "300 E Larkspur Row, Phoenix, AZ 85012", "Midtown, Phoenix", 33.51, -112.066
    ),
    "Sonoran Physical Therapy": Place(
        "1750 E Kestrel Pkwy, Tempe, AZ 85284", "South Tempe", 33.34, -111.913
    ),
    "Arcadia Imaging Center": Place(
        "4020 E Citrus Gate Rd, Phoenix, AZ 85018", "Arcadia, Phoenix", 33.5, -111.994
    ),
    "Westgate Hand Clinic": Place(
        "9100 W Harvest Moon Blvd, Glendale, AZ 85305", "West Glendale", 33.53, -112.254
    ),
    "Encanto Spine and Pain": Place(
        "1515 N Palm Arbor St, Phoenix, AZ 85007", "Encanto, Phoenix", 33.47, -112.092
    ),
}
