from rainsweep.operator.settings import OperatorSettings

TEST_OPERATOR_SETTINGS = OperatorSettings()
