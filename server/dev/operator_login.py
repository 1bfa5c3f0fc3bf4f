from rainsweep.operator.passwords import hash_password
from rainsweep.operator.settings import OperatorSettings

TEST_OPERATOR_PASSWORD = "rainsweep-operator"
TEST_OPERATOR_SETTINGS = OperatorSettings(password_hash=hash_password(TEST_OPERATOR_PASSWORD))
