import type { EpochMs } from "../common";
import type { ListingContracts } from "./listing";
import type { OperationsContracts } from "./operations";
import type { StaffContracts } from "./staff";

type Contracts = ListingContracts & OperationsContracts & StaffContracts;

export type FunctionName = keyof Contracts;
export type FunctionInput<Name extends FunctionName> = Contracts[Name]["input"];
export type FunctionOutput<Name extends FunctionName> = Contracts[Name]["output"];

/** Every result carries `serverTime`, from which the app corrects the phone's clock. */
export type FunctionResult<Name extends FunctionName> = FunctionOutput<Name> & {
  serverTime: EpochMs;
};

export type CallFunction = <Name extends FunctionName>(
  name: Name,
  input: FunctionInput<Name>,
) => Promise<FunctionResult<Name>>;
