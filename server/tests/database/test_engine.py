import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from rainsweep.database.engine import DatabaseUnreachableError, check_database_connection


def test_unreachable_database_error_omits_the_password(tmp_path):
    with pytest.raises(DatabaseUnreachableError, match="DATABASE_URL") as error:
        check_database_connection(f"postgresql://user:secret-value@/rainsweep?host={tmp_path}")

    assert "secret-value" not in str(error.value)


async def test_statement_error_omits_parameter_values(runtime):
    async with runtime.create_session() as session:
        with pytest.raises(ProgrammingError) as error:
            await session.execute(text("SELECT :lat FROM missing_table"), {"lat": 39.048})

    assert "39.048" not in str(error.value)
