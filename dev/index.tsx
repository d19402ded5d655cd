import "@expo/metro-runtime";
import "./browser/preview.css";
import { registerRootComponent } from "expo";
import { AppRoot } from "@/components/app-root";
import { createDevServices } from "./dev-services";

const services = createDevServices();

registerRootComponent(() => <AppRoot services={services} />);
