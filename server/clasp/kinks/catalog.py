"""The kink categories, in display order. The app translates each id."""

from sqlalchemy import Connection
from sqlalchemy.dialects.postgresql import insert

from clasp.kinks.models import Kink, KinkGroup

CATALOG = {
    KinkGroup.GEAR: """
        leather rubber sportswear lycra neoprene boots uniform denim biker pvc harnesses
        corsets lingerie heels sneakers socks gloves masks gas_masks collars suits workwear
        zentai fur_suits chains kilts
    """,
    KinkGroup.PRACTICES: """
        rope impact bootblacking sensation bondage suspension spanking flogging whips wax
        temperature electro blindfolds sensory_deprivation mummification restraints tickling
        massage wrestling foot_care chastity role_play hypnosis body_painting cigars
        predicament
    """,
    KinkGroup.DYNAMICS: """
        switch dominant submissive service top bottom rigger rope_model sadist masochist brat
        brat_tamer handler pup kitten pony primal protocol power_exchange mentor femdom
        exhibitionist voyeur
    """,
    KinkGroup.SCENES: """
        munches club_nights play_parties workshops festivals pride title_contests bears drag
        goth techno burlesque photography cosplay tattoos piercings polyamory queer crafting
        outdoors
    """,
}
KINK_GROUPS = {kink_id: group for group, ids in CATALOG.items() for kink_id in ids.split()}


def import_kinks(connection: Connection) -> None:
    statement = insert(Kink).values(
        [
            {"id": kink_id, "name_key": f"names.{kink_id}", "group": group, "sort_index": index}
            for index, (kink_id, group) in enumerate(KINK_GROUPS.items())
        ]
    )
    connection.execute(
        statement.on_conflict_do_update(
            index_elements=[Kink.id],
            set_={"group": statement.excluded.group, "sort_index": statement.excluded.sort_index},
        )
    )
