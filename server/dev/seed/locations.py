"""Fictional patients and clinics. The streets are invented; the districts are real."""

from typing import NamedTuple


class Location(NamedTuple):
    address: str
    area: str
    lat: float
    lng: float


class Patient(NamedTuple):
    last_initial: str
    language: str
    home: Location


PATIENTS = {
    "Rosa": Patient(
        "M",
        "es",
        Location("5210 W Ocotillo Bend, Phoenix, AZ 85031", "Maryvale, Phoenix", 33.48, -112.152),
    ),
    "Walter": Patient(
        "K",
        "en",
        Location("7418 N Quail Hollow Dr, Glendale, AZ 85301", "Glendale", 33.54, -112.186),
    ),
    "Imani": Patient(
        "T",
        "en",
        Location("236 E Copper Wren Ln, Mesa, AZ 85201", "Downtown Mesa", 33.42, -111.826),
    ),
    "Hector": Patient(
        "V",
        "es",
        Location(
            "1903 W Yucca Ridge Rd, Phoenix, AZ 85041", "South Mountain, Phoenix", 33.39, -112.098
        ),
    ),
    "Joan": Patient(
        "P",
        "en",
        Location("8840 E Agave Vista, Scottsdale, AZ 85257", "South Scottsdale", 33.47, -111.893),
    ),
    "Minh": Patient(
        "N",
        "en",
        Location(
            "3127 W Canal Lantern Way, Phoenix, AZ 85017", "Alhambra, Phoenix", 33.51, -112.125
        ),
    ),
    "Curtis": Patient(
        "B",
        "en",
        Location(
            "912 E Mesquite Hill Ct, Phoenix, AZ 85020", "Sunnyslope, Phoenix", 33.57, -112.062
        ),
    ),
    "Elena": Patient(
        "R", "es", Location("4455 S Cholla Grove Ave, Tempe, AZ 85282", "Tempe", 33.38, -111.944)
    ),
}

CLINICS = {
    "Midtown Orthopedics": Location(
        "300 E Larkspur Row, Phoenix, AZ 85012", "Midtown, Phoenix", 33.51, -112.066
    ),
    "Sonoran Physical Therapy": Location(
        "1750 E Kestrel Pkwy, Tempe, AZ 85284", "South Tempe", 33.34, -111.913
    ),
    "Arcadia Imaging Center": Location(
        "4020 E Citrus Gate Rd, Phoenix, AZ 85018", "Arcadia, Phoenix", 33.5, -111.994
    ),
    "Westgate Hand Clinic": Location(
        "9100 W Harvest Moon Blvd, Glendale, AZ 85305", "West Glendale", 33.53, -112.254
    ),
    "Encanto Spine and Pain": Location(
        "1515 N Palm Arbor St, Phoenix, AZ 85007", "Encanto, Phoenix", 33.47, -112.092
    ),
}
