import { registerRootComponent } from "expo";
import { AppRoot } from "@/components/app-root";
import { createDeviceServices } from "@/lib/platform/device-services";

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
