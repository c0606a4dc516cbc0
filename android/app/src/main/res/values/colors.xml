<resources>
    <!-- Dark in every theme, since a bright phone disturbs a dark mosque. -->
    <color name="launch_ground">#0E1726</color>
</resources>
