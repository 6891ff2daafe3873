from sqlalchemy.exc import OperationalError

from dev.databases import empty_tables
from dev.runtime import DevDependencies
from dev.seed import seed_database
from tenderway.runtime import Runtime

MAX_ATTEMPTS = 20


def reset_state(dependencies: DevDependencies, runtime: Runtime, *, should_seed: bool) -> None:
    """Empties the database, the clock offset and the recorded mail, in a running system."""
    for attempt in range(1, MAX_ATTEMPTS + 1):
        try:
            with runtime.begin() as session:
                empty_tables(session.connection())
                dependencies.clock.reset()
                dependencies.mail_sender.reset()
                session.now = dependencies.clock.get_time()
                if should_seed:
                    seed_database(session)
            return
        except OperationalError:
            # `empty_tables` gives up its locks when a job or a request holds one of the tables.
            if attempt == MAX_ATTEMPTS:
                raise
