from tests.support.bodies import DESTINATION

PATH = "/staff/saved-locations"
CLINIC = {"name": "Biltmore Clinic", "address": "900 Clinic Road", "area": "Biltmore"} | DESTINATION


def test_saving_under_the_same_name_replaces_the_location(staff):
    staff.post(PATH, **CLINIC)

    staff.post(PATH, **CLINIC | {"address": "902 Clinic Road"})

    assert staff.list_values(PATH, "address") == ["902 Clinic Road"]


def test_saved_locations_are_searched_by_name(staff):
    staff.post(PATH, **CLINIC)
    staff.post(PATH, **CLINIC | {"name": "Mesa Imaging"})

    assert staff.list_values(PATH, "name", q="imaging") == ["Mesa Imaging"]


def test_deleted_location_leaves_the_list(staff):
    location = staff.post(PATH, **CLINIC)

    staff.delete(f"{PATH}/{location['id']}")

    assert staff.list_items(PATH) == []
